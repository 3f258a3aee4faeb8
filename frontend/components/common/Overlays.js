import { explain, useOverlayStore } from "../../state/overlayStore.js";
import AppText from "./AppText.js";
import ConfirmDialog from "./ConfirmDialog.js";
import Sheet from "./Sheet.js";
import ToastHost from "./ToastHost.js";
import { StyleSheet, View } from "react-native";

/** The tooltip sheet, the confirm dialog and the toasts. Mounted once, inside BottomSheetModalProvider. */
export default function Overlays() {
    const explanation = useOverlayStore((state) => state.explanation);
    return (
        <>
            <Sheet open={explanation} onClose={() => explain(null)} title={explanation?.title}>
                <AppText variant="paragraph" color="secondary">
                    {explanation?.text}
                </AppText>
            </Sheet>
            <ConfirmDialog />
            <View style={[StyleSheet.absoluteFill, styles.aboveSheets]}>
                <ToastHost />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    aboveSheets: { zIndex: 1, pointerEvents: "box-none" },
});
