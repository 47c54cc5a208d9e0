import { useState } from 'react';
import { Pressable, Text } from 'react-native';

/** The least that a tap can cost in this build, which the benchmark holds the till against. Nothing links to it. */
export default function Counter() {
  const [count, setCount] = useState(0);
  return (
    <Pressable role="button" onPress={() => setCount(count + 1)} style={{ padding: 64, backgroundColor: 'white' }}>
      <Text role="heading">{count}</Text>
    </Pressable>
  );
}
