import { useIsFocused } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect, useId } from "react";
import { Modal } from "react-native";
import { useBrowserBack } from "@/lib/navigation/browser-exit";
import { Column } from "@/shared/ui/layout/Column";
import { ToastHost } from "@/shared/ui/toast/ToastHost";

type Props = PropsWithChildren<{ label: string; onClose: () => void }>;

const openIds = new Set<string>();

/** On a phone, touches in an overlay also reach the views that rendered it. */
export const isOverlayOpen = (): boolean => openIds.size > 0;

/** Covers the whole window, and steps aside while another screen such as Sign-in is on top. */
export const Overlay = ({ label, onClose, children }: Props): ReactNode => {
  const id = useId();
  const isOpen = useIsFocused();
  useBrowserBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) openIds.add(id);
    return () => void openIds.delete(id);
  }, [id, isOpen]);

  return (
    <Modal
      visible={isOpen}
      aria-label={label}
      // iOS can't present one modal while another is animating away.
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <Column isGrowing collapsable={false} onAccessibilityEscape={onClose}>
        {children}
      </Column>
      <ToastHost />
    </Modal>
  );
};
