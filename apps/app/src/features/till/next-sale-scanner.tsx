import { router, useLocalSearchParams } from 'expo-router';
import { useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { ScannerCatcher } from '@/platform/keyboard';
import { toast } from '@/ui';
import { useClearSoldCart, useIsCartHeld } from './charged-cart';
import { useCodeReader } from './use-code-reader';

function Catcher() {
  const t = useText(tillText);
  const [{ tryCode }, isHeld] = [useCodeReader(), useIsCartHeld()];
  useClearSoldCart();
  function start(code: string): void {
    if (isHeld || tryCode(code)) router.dismissTo('/till');
    else toast(`${t.codeNotFound}: ${code}`, { tone: 'error' });
  }
  return <ScannerCatcher anyLength onCode={start} />;
}

/** Beside the receipt of a sale just made, a scan starts the next sale with that product. */
export function NextSaleScanner() {
  return useLocalSearchParams().sold ? <Catcher /> : null;
}
