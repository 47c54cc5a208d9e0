import { render as renderBare } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '@/ui';

export { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

export function render(element: ReactElement) {
  return renderBare(element, { wrapper: AppProviders });
}
