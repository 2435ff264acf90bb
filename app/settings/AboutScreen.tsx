// What the app is and is not, how it treats data, and the way to its sources.
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import type { ScreenProps } from '@/app/navigation/routeTypes';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { DISCLAIMER } from '@/src/text/disclaimer';
import { radius } from '@/src/ui/tokens';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { name, description, version } = appConfig.expo;
  return (
    <ScreenLayout eyebrow="Settings" title="About">
      <CardContainer style={styles.identity}>
        <Image
          source={require('@/assets/branding/icon.png')}
          accessibilityLabel=""
          style={styles.icon}
        />
        <View style={styles.names}>
          <AppText variant="title">{name}</AppText>
          <AppText color="secondaryText">{description}</AppText>
          <AppText variant="caption" color="secondaryText">{`Version ${version}`}</AppText>
        </View>
      </CardContainer>
      <Notice
        title="Know its limits"
        message={`${DISCLAIMER} The guidance is compiled from published sources and has not been reviewed by a clinician. Follow the instructions of the people you call.`}
      />
      <Notice
        tone="success"
        icon="lock-closed"
        title="Your entries stay on this phone"
        message="No ads, no accounts and no tracking. Topside goes online only to download the research library. Entries are left out of phone backups, so share a PDF of any record you want to keep."
      />
      <NavigationRow
        icon="book-outline"
        title="First-aid sources"
        subtitle="Every publication that a step cites"
        onPress={() => navigation.navigate('Sources')}
      />
      <NavigationRow
        icon="globe-outline"
        title="Numbers and map data"
        subtitle="Sources, credits and licences"
        onPress={() => navigation.navigate('DataCredits')}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: 72, height: 72, borderRadius: radius.icon },
  names: { flex: 1 },
});
