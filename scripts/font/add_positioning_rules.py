"""Adds PositioningRule values (markOffsets.ts) to a font's GPOS table.

Reads the JSON object {fontBase64, rules} from stdin and writes the font to stdout.
"""

import base64
import io
import json
import sys

from fontTools.otlLib import builder
from fontTools.ttLib import TTFont

VERSION_NAME_ID = 5
VERSION_SUFFIX = "; modified for Jawami: Arabic subset, adjusted mark positions"


def append_lookup(font: TTFont, lookup_builder: builder.LookupBuilder) -> None:
    lookups = font["GPOS"].table.LookupList.Lookup
    lookup_builder.lookup_index = len(lookups)
    lookups.append(lookup_builder.build())


def append_offset_lookup(font: TTFont, glyph: dict) -> builder.SinglePosBuilder:
    offset = glyph["offset"]
    value = builder.buildValue({"XPlacement": offset["x"], "YPlacement": offset["y"]})
    lookup_builder = builder.SinglePosBuilder(font, None)
    lookup_builder.add_pos(None, font.getGlyphName(glyph["glyphId"]), value)
    append_lookup(font, lookup_builder)
    return lookup_builder


def add_rules(font: TTFont, rules: list[list[dict]]) -> None:
    context_builder = builder.ChainContextPosBuilder(font, None)
    for rule in rules:
        names = [[font.getGlyphName(glyph["glyphId"])] for glyph in rule]
        lookups = [glyph["offset"] and append_offset_lookup(font, glyph) for glyph in rule]
        # The first letter is backtrack context, which makes the lookup type 8, as in Amiri's own
        # contextual rules. Without it fontTools may write type 7, which older CoreText ignores.
        context_builder.rules.append(
            builder.ChainContextualRule(names[:1], names[1:], [], lookups[1:])
        )
    append_lookup(font, context_builder)

    # As the last lookup of mkmk, it runs after all marks are attached.
    for record in font["GPOS"].table.FeatureList.FeatureRecord:
        if record.FeatureTag == "mkmk":
            record.Feature.LookupListIndex.append(context_builder.lookup_index)


def add_modification_notice(font: TTFont) -> None:
    for record in font["name"].names:
        if record.nameID == VERSION_NAME_ID:
            record.string = record.toUnicode() + VERSION_SUFFIX


def main() -> None:
    request = json.load(sys.stdin)
    # A fixed timestamp makes the output reproducible.
    font = TTFont(io.BytesIO(base64.b64decode(request["fontBase64"])), recalcTimestamp=False)
    add_rules(font, request["rules"])
    add_modification_notice(font)
    font.save(sys.stdout.buffer)


if __name__ == "__main__":
    main()
