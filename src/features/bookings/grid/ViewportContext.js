import { createContext } from 'react';

/**
 * The visible part of a `LaneGrid`: its `height`, the animated `scrollY`, and `rowsOffset`, the
 * value of `scrollY` at which the first row reaches the pinned lane names.
 */
const ViewportContext = createContext(null);

export default ViewportContext;
