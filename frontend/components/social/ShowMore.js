import { StyleSheet } from "react-native";
import { sizes } from "../../theme/index.js";
import Button from "../common/Button.js";
import Spinner from "../common/Spinner.js";

/** The foot of a usePagedQuery list. */
export default function ShowMore({ paged, label = "Show more" }) {
    if (paged.loadingMore) return <Spinner style={styles.waiting} />;
    return paged.hasMore && <Button variant="plain" label={label} onPress={paged.loadMore} />;
}

const styles = StyleSheet.create({
    waiting: { height: sizes.control },
});
