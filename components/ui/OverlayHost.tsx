import { PortalProvider } from '@gorhom/portal';
import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** The ids of the open overlays, from the bottom one to the top one. */
export const OverlayStackContext = createContext<{
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
} | null>(null);

/** Draws each `Overlay` above `children` and hides what it covers from screen readers. */
export function OverlayHost({ children }: Props): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
