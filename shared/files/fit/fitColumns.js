// Reads one field of every message of a kind straight into a column. Decoding a long ride's records into an object
// each would block a phone for seconds and take fifty times the file's size in memory.

const numeric = (name, size, getter, invalid) => ({ name, size, getter, invalid });

/** By FIT's base type number; strings and 64-bit integers have no row. */
export const NUMBER_TYPES = {
    0: numeric("enum", 1, "getUint8", 0xff),
    1: numeric("sint8", 1, "getInt8", 0x7f),
    2: numeric("uint8", 1, "getUint8", 0xff),
    3: numeric("sint16", 2, "getInt16", 0x7fff),
    4: numeric("uint16", 2, "getUint16", 0xffff),
    5: numeric("sint32", 4, "getInt32", 0x7fffffff),
    6: numeric("uint32", 4, "getUint32", 0xffffffff),
    8: numeric("float32", 4, "getFloat32", NaN),
    9: numeric("float64", 8, "getFloat64", NaN),
    10: numeric("uint8z", 1, "getUint8", 0),
    11: numeric("uint16z", 2, "getUint16", 0),
    12: numeric("uint32z", 4, "getUint32", 0),
    13: numeric("byte", 1, "getUint8", 0xff),
};

export const noFrames = () => ({ distinctLayouts: [], layouts: [], starts: [], times: [] });

export const framesOf = (index, messageNumber) => index.frames.get(messageNumber) ?? noFrames();

/**
 * The field that `pick(layout)` gives, as `raw / scale - offset` and NaN where a message has no value.
 * Null if no message has the field.
 */
export function fitColumn(index, messageNumber, pick, scale = 1, offset = 0) {
    const { distinctLayouts, layouts, starts } = framesOf(index, messageNumber);
    if (!distinctLayouts.some(pick)) return null;
    const column = new Float64Array(starts.length).fill(NaN);
    let layout, read, fieldOffset, invalid, littleEndian;
    for (let row = 0; row < starts.length; row++) {
        if (layouts[row] !== layout) {
            layout = layouts[row];
            const field = pick(layout);
            const type = NUMBER_TYPES[field?.baseType];
            read = type && field.size >= type.size ? index.view[type.getter].bind(index.view) : null;
            fieldOffset = field?.offset;
            invalid = type?.invalid;
            littleEndian = layout.littleEndian;
        }
        if (read === null) continue;
        const raw = read(starts[row] + fieldOffset, littleEndian);
        if (raw !== invalid) column[row] = raw / scale - offset;
    }
    return column;
}

export const fieldNumbered = (number) => (layout) => layout.fields.get(number);

/** A field's bytes in each message of a kind, or null where a message lacks it. */
export function fitBytes(index, messageNumber, fieldNumber) {
    const { layouts, starts } = framesOf(index, messageNumber);
    return layouts.map((layout, row) => {
        const field = layout.fields.get(fieldNumber);
        return field ? index.bytes.subarray(starts[row] + field.offset, starts[row] + field.offset + field.size) : null;
    });
}
