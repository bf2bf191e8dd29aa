import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsScreenActive } from '../../hooks/use-foreground';
import type { CameraViewProps } from '../../services/camera';
import { useServices } from '../../services/services';
import { useColors, useThemeName } from '../../ui/theme';

const NIGHT_VISION_OPACITY = 0.75;

type ViewfinderProps = CameraViewProps & {
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
};

/** The camera image. The camera stops while the screen is not active. */
export function Viewfinder({ style, children, ...cameraProps }: ViewfinderProps): ReactElement {
  const { CameraView } = useServices();
  const colors = useColors();
  const themeName = useThemeName();
  const isActive = useIsScreenActive();
  return (
    <View style={[styles.frame, { backgroundColor: colors.phases.night }, style]}>
      {isActive && <CameraView {...cameraProps} />}
      {themeName === 'red' && <View style={[styles.tint, { backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  tint: { position: 'absolute', inset: 0, opacity: NIGHT_VISION_OPACITY, pointerEvents: 'none' },
});
