import { useRef } from "react";
import Sheet from "../../common/Sheet.js";
import CommentComposer from "./CommentComposer.js";
import CommentThread from "./CommentThread.js";

export default function CommentsSheet({ activity, open, onClose }) {
    const scroller = useRef(null);
    const input = useRef(null);

    return (
        <Sheet
            open={open}
            onClose={onClose}
            title="Comments"
            tall
            flush
            scrollRef={scroller}
            footer={<CommentComposer activity={activity} inputRef={input} />}
        >
            <CommentThread
                activity={activity}
                onReplying={() => input.current.focus()}
                onPosted={() => scroller.current?.scrollToEnd()}
            />
        </Sheet>
    );
}
