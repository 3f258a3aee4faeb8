import { Parser, decode } from "saxen";

// The parser drops an attribute with blanks around its equals sign, which XML allows.
const closeUpAttributes = (xml) => xml.replace(/\b(lat|lon|Sport|StartTime)(\s+=\s*|=\s+)(?=["'])/g, "$1=");

// Its decoder cuts a character code to 16 bits, which spoils an emoji.
const decodeText = (text) =>
    decode(
        text.replace(/&#(x[1-9a-f][\da-f]{4}|[1-9]\d{4,5});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`))),
    );

/**
 * Calls `open(name, getAttributes)` and `close(name, text, parentName)` for every element. Names come in lower
 * case and without their namespace prefix. Returns false if the document is cut short or damaged, and stops there.
 */
export default function walkXml(xml, { open, close }) {
    const localNames = new Map();
    const parents = [];
    let text = "";
    let isWhole = true;

    const parser = new Parser();
    parser.on("openTag", (tag, getAttributes) => {
        let name = localNames.get(tag);
        if (name === undefined) localNames.set(tag, (name = tag.slice(tag.indexOf(":") + 1).toLowerCase()));
        parents.push(name);
        text = "";
        open(name, getAttributes);
    });
    parser.on("text", (piece) => (text += piece.includes("&") ? decodeText(piece) : piece));
    parser.on("cdata", (piece) => (text += piece));
    parser.on("closeTag", () => {
        close(parents.pop(), text, parents[parents.length - 1]);
        text = "";
    });
    parser.on("error", () => (isWhole = false));
    parser.parse(closeUpAttributes(xml));
    return isWhole;
}
