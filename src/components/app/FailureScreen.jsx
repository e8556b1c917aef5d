import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function FailureScreen({ title, message, onRetry }) {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow py-12">
      <StatusBar style="auto" />
      <EmptyState icon={CircleAlert} title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
