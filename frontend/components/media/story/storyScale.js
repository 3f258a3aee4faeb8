import { createContext, useContext } from "react";

export const STORY_PIXELS = { width: 1080, height: 1920 };
/** A story is laid out on this grid, and drawn at any width. */
export const GRID = { width: 360, height: 640 };

export const StoryWidth = createContext(GRID.width);

/** A function that turns a style's lengths on the grid into points. */
export function useGrid() {
    const unit = useContext(StoryWidth) / GRID.width;
    return (lengths) => Object.fromEntries(Object.entries(lengths).map(([name, length]) => [name, length * unit]));
}
