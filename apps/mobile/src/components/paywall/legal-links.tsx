import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/services';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';

export function LegalLinks(): ReactElement {
  const { externalLinks, legalUrls } = useServices();
  return (
    <Row gap="xl" isWrapping style={styles.links}>
      <TextButton label="Terms of use" onPress={() => externalLinks.openUrl(legalUrls.terms)} />
      <TextButton label="Privacy policy" onPress={() => externalLinks.openUrl(legalUrls.privacy)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
});
