import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { commonText, useText } from '@/i18n';
import { Button } from './button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface ConfirmDialogProps extends Question {
  visible: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  loading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const t = useText(commonText);
  const answers = (
    <Row wrap>
      <Button variant="secondary" label={cancelLabel ?? t.cancel} onPress={onCancel} style={styles.answer} />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
        style={styles.answer}
      />
    </Row>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={answers}>
      <Text>{message}</Text>
    </Sheet>
  );
}

const usePending = create<{ question?: Question; resolve?: (isConfirmed: boolean) => void }>(() => ({}));

function answer(isConfirmed: boolean): void {
  usePending.getState().resolve?.(isConfirmed);
  usePending.setState({}, true);
}

/** Over an open sheet, render a ConfirmDialog inside that sheet instead: iOS stacks only nested modals. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => usePending.setState({ question, resolve }));
}

export function ConfirmHost() {
  const question = usePending((state) => state.question);
  return question ? (
    <ConfirmDialog visible {...question} onConfirm={() => answer(true)} onCancel={() => answer(false)} />
  ) : null;
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
