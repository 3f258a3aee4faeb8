import { useStore } from "zustand";
import { connectivity, isOnline } from "../../../backend/data/connectivity.js";

export default function useOnline() {
    return useStore(connectivity, isOnline);
}
