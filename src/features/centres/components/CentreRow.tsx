import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Centre } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { CentreSummary } from './CentreSummary';

export const CentreRow = memo(function CentreRow({ centre }: { centre: Centre }): ReactNode {
  const openScreen = useOpenScreen();

  return (
    <Card>
      <Touchable
        onPress={() => openScreen('CentreDetail', { centreId: centre.id })}
        style={styles.row}
      >
        <CentreSummary
          centre={centre}
          artworkSize={64}
          trailing={<Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
        />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
