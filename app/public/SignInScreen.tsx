import { View } from 'react-native';
import { SignInForm } from '@/components/blocks/auth/SignInForm';
import { Card } from '@/components/universal/display/Card';
import { Icon } from '@/components/universal/display/Icon';
import { Hint, Text } from '@/components/universal/display/Text';
import { Body } from '@/components/universal/layout/Screen';

export function SignInScreen() {
  return (
    <Body contentContainerClassName="grow justify-center gap-6 px-4 py-10">
      <View className="flex-row items-center gap-3 px-1">
        <View className="h-12 w-12 items-center justify-center rounded-xl bg-primary">
          <Icon name="electric-bike" size={28} tone="onPrimary" />
        </View>
        <View className="flex-1">
          <Text size={18} weight={700}>
            Electric Bike Tracker
          </Text>
          <Hint>Know where it is, and when it moves.</Hint>
        </View>
      </View>
      <Card className="gap-4 p-5">
        <SignInForm />
      </Card>
    </Body>
  );
}
