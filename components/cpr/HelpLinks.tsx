// The reminders to fetch the AED and to use the radio. Each opens its instructions.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { TileGrid } from '@/components/ui/TileGrid';
import { useCasualtyShocks } from '@/src/hooks/useCasualtyShocks';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

export function HelpLinks(): ReactElement {
  const navigation = useNavigation();
  const isAedInUse = useCasualtyShocks().length > 0;
  return (
    <TileGrid columnCount={2}>
      <HelpLink
        icon="flash"
        reminder={isAedInUse ? 'Follow the AED' : 'Send for the AED'}
        action="How to use it"
        onPress={() => navigation.navigate('Card', { cardKey: 'aed' })}
      />
      <HelpLink
        icon="radio-outline"
        reminder="No signal?"
        action="Radio for help"
        onPress={() => navigation.navigate('CallScript', { channel: 'radio' })}
      />
    </TileGrid>
  );
}

interface HelpLinkProps {
  icon: IconName;
  reminder: string;
  action: string;
  onPress: () => void;
}

function HelpLink({ icon, reminder, action, onPress }: HelpLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget
      accessibilityLabel={`${reminder}, ${action}`}
      onPress={onPress}
      style={styles.link}
    >
      <AppText variant="label" isCentered>
        {reminder}
      </AppText>
      <View style={styles.action}>
        <Icon name={icon} size="small" color="primary" />
        <AppText variant="label" color="primary">
          {action}
        </AppText>
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  link: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.icon,
    borderWidth: 1,
    borderColor: palette.primary.border,
    backgroundColor: palette.primary.tint,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
