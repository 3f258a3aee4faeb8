import { BottomSheetBackdrop, BottomSheetModal } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useHardwareBack from "../../hooks/useHardwareBack.js";
import { confirmDiscard } from "../../state/overlayStore.js";
import { colors, radius, space } from "../../theme/index.js";
import SheetBody from "./SheetBody.js";

const FULL_HEIGHT = ["100%"];
const SLIDE = { duration: 220 };

const Surface = ({ style }) => <View style={[style, styles.surface]} />;

/** One opening of a Sheet. */
export default function SheetPanel({ open, onClose, tall = false, dirty = false, dragContent = true, ...bodyProps }) {
    const modal = useRef(null);
    const insets = useSafeAreaInsets();
    const navigation = useContext(NavigationContext);

    // The modal keeps the callbacks that it had when it began to close.
    const latest = useRef(null);
    useEffect(() => {
        latest.current = { open, onClose, dirty };
        return () => {
            latest.current = { open: false };
        };
    });

    const reportClosed = useCallback(() => latest.current.open && latest.current.onClose(), []);
    const askToClose = useCallback(async () => {
        if (!latest.current.dirty || (await confirmDiscard())) reportClosed();
    }, [reportClosed]);

    useEffect(() => {
        Keyboard.dismiss();
        if (open) modal.current.present();
        else modal.current.dismiss();
    }, [open]);
    useEffect(() => navigation?.addListener("blur", reportClosed), [navigation, reportClosed]);
    useHardwareBack(open, askToClose);

    const renderBackdrop = useCallback(
        (props) => (
            <BottomSheetBackdrop
                {...props}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                opacity={0.6}
                pressBehavior={0}
                onPress={askToClose}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
            />
        ),
        [askToClose],
    );

    return (
        <BottomSheetModal
            ref={modal}
            stackBehavior="push"
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={insets.top + space.xl}
            snapPoints={tall ? FULL_HEIGHT : undefined}
            enableDynamicSizing={!tall}
            enablePanDownToClose={!dirty}
            enableContentPanningGesture={dragContent}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBehavior={tall ? "extend" : "interactive"}
            keyboardBlurBehavior="restore"
            animationConfigs={SLIDE}
            backdropComponent={renderBackdrop}
            backgroundComponent={Surface}
            handleIndicatorStyle={styles.handle}
            onDismiss={reportClosed}
        >
            <NavigationContext value={navigation}>
                <SheetBody leaving={!open} tall={tall} onClose={askToClose} {...bodyProps} />
            </NavigationContext>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create({
    surface: {
        backgroundColor: colors.card,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        pointerEvents: "none",
    },
    handle: { width: 44, height: 4, backgroundColor: colors.hairline },
});
