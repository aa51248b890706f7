import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { usePalette } from '../../theme';
import { useOpenHref } from './useOpenHref';

interface InlineLinkProps {
  href: string;
  children: ReactNode;
}

/** Inherits its font from the Text around it. */
export function InlineLink({ href, children }: InlineLinkProps): ReactElement {
  const palette = usePalette();
  const openHref = useOpenHref();
  return (
    <Text role="link" onPress={() => openHref(href)} style={{ color: palette.blue }}>
      {children}
    </Text>
  );
}
