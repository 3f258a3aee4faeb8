import { useState } from "react";

/** A view's `[size, onLayout]`. The size is null until it is known, and stays while the view is hidden. */
export default function useSize() {
    const [size, setSize] = useState(null);

    function onLayout({ nativeEvent: { layout } }) {
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    }

    return [size, onLayout];
}
