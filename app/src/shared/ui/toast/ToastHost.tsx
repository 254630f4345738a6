import { type ReactNode, useEffect, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { useToast } from "@/lib/toast";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, SIZE, SPACE } from "@/theme/tokens";

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A modal covers the app's own host, so each has one too. The newest shows the toast. */
export const ToastHost = (): ReactNode => {
  const styles = useStyles();
  const id = useId();
  const message = useToast((toast) => toast.message);
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    <View role="status" style={[styles.area, { bottom: bottom + SIZE.bar + SPACE.xxl }]}>
      {isOnTop && message !== undefined && (
        <View style={styles.toast}>
          <Text variant="strong" color="page">
            {message}
          </Text>
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  area: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: colors.text,
    borderRadius: RADIUS.box,
  },
}));
