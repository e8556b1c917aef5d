import { ScrollView, View } from 'react-native';

import { LocationSettingsSection } from '@/components/location/LocationSettingsSection';
import { AccountSummary } from '@/components/settings/AccountSummary';
import { FailedSection } from '@/components/settings/FailedSection';
import { SignOutSection } from '@/components/settings/SignOutSection';
import { SyncSection } from '@/components/settings/SyncSection';
import { TabHeader } from '@/components/ui/TabHeader';

export function SettingsScreen() {
  return (
    <View className="flex-1 bg-background">
      <TabHeader title="Settings">
        <AccountSummary />
      </TabHeader>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-4">
        <SyncSection />
        <FailedSection />
        <LocationSettingsSection />
        <SignOutSection />
      </ScrollView>
    </View>
  );
}
