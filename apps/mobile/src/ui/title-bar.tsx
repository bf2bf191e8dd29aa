import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TARGET_SIZE } from './tokens';

/** The title of a tab or a sheet. `children` are the controls opposite it. */
export function TitleBar({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row isSpread style={styles.bar}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TARGET_SIZE },
});
