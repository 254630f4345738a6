import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/shared/navigation/TabBar";
import { TabPane } from "@/shared/navigation/TabPane";
import { TopNav } from "@/shared/navigation/TopNav";
import { UnderTopNavContext } from "@/shared/ui/screen/Screen";
import { useLayout } from "@/theme/useLayout";

const TabsLayout = (): ReactNode => {
  const { isWide } = useLayout();
  const Bar = isWide ? TopNav : TabBar;
  return (
    <UnderTopNavContext value={isWide}>
      <Tabs
        backBehavior="fullHistory"
        tabBar={({ state: { routes, index }, navigation }) => (
          <Bar
            currentName={routes[index]?.name}
            currentKey={routes[index]?.key}
            navigation={navigation}
          />
        )}
        screenLayout={({ children }) => <TabPane>{children}</TabPane>}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? "top" : "bottom" }}
      >
        <Tabs.Screen name="(home)" />
        <Tabs.Screen name="(search)" />
        <Tabs.Screen name="(inbox)" />
        <Tabs.Screen name="(me)" />
      </Tabs>
    </UnderTopNavContext>
  );
};

export default TabsLayout;
