import { useState, type ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { LICENSED_ASSETS, type LicensedAsset } from './licensedAssets';

type SheetProps = { asset: LicensedAsset; onClose(): void };

export function LicensesSection(): ReactNode {
  const [openAsset, setOpenAsset] = useState<LicensedAsset | null>(null);
  return (
    <Section title="Font and icon licenses">
      <RowGroup>
        {LICENSED_ASSETS.map((asset) => (
          <Row
            key={asset.name}
            title={asset.name}
            subtitle={asset.license.name}
            onPress={() => setOpenAsset(asset)}
          />
        ))}
      </RowGroup>
      {openAsset && <LicenseSheet asset={openAsset} onClose={() => setOpenAsset(null)} />}
    </Section>
  );
}

function LicenseSheet({ asset, onClose }: SheetProps): ReactNode {
  return (
    <Sheet
      title={asset.name}
      onClose={onClose}
      actions={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      <AppText variant="captionStrong">{asset.copyright}</AppText>
      {asset.license.paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="caption" color={colors.textSecondary}>
          {paragraph}
        </AppText>
      ))}
    </Sheet>
  );
}
