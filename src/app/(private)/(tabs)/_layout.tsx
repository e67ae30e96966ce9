import { Redirect, router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { TabBar, TabHeader, TabScene } from '@/components';
import { useLearnerRecords } from '@/lib/learner';
import { SyncStrip } from '@/modules/sync';

const TABS = [
  { name: 'today', Icon: Sun },
  { name: 'learn', Icon: GraduationCap },
  { name: 'review', Icon: Layers },
  { name: 'progress', Icon: ChartColumn },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const needsOnboarding = useLearnerRecords((records) => records.profile.displayName === null);
  if (needsOnboarding) return <Redirect href="/onboarding" />;

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        header: ({ options, route }) => (
          <>
            <TabHeader
              title={options.title ?? route.name}
              onOpenSettings={() => router.navigate('/settings')}
            />
            <SyncStrip />
          </>
        ),
      }}
    >
      {TABS.map(({ name, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
