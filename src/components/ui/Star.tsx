import { type PropsWithChildren, type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Pattern, Polygon, Rect } from "react-native-svg";

import { HEADER_COLORS } from "@/src/theme/colors";

const VERTEX_COUNT = 16;
/** The inner radius of the star formed by two overlaid squares, relative to its outer radius. */
const INNER_RADIUS_RATIO = Math.SQRT1_2 / Math.cos(Math.PI / 8);
const PATTERN_TILE_SIZE = 56;

function calculateStarPoints(center: number, radius: number): string {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const x = center + distance * Math.cos(angle);
    const y = center + distance * Math.sin(angle);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(" ");
}

type StarProps = PropsWithChildren<{ size: number }>;

/** Two views instead of an SVG, because a list shows one in every row. */
export function FilledStar({ size, color, children }: StarProps & { color: string }): ReactElement {
  const side = size * Math.SQRT1_2;
  const square = { width: side, height: side, backgroundColor: color };
  return (
    <View style={[styles.star, square, { margin: (size - side) / 2 }]}>
      <View style={[styles.rotatedSquare, square]} />
      {children}
    </View>
  );
}

export function OutlinedStar({ size, children }: StarProps): ReactElement {
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Polygon
          points={calculateStarPoints(size / 2, size / 2 - 1.5)}
          fill="none"
          stroke={HEADER_COLORS.gold}
          strokeWidth={1.4}
        />
      </Svg>
      {children}
    </View>
  );
}

const TILE_POINTS = calculateStarPoints(PATTERN_TILE_SIZE / 2, PATTERN_TILE_SIZE / 2);

/** Fills its parent. `offsetY` continues the pattern of a view of that height above the parent. */
export function StarPattern({ offsetY = 0 }: { offsetY?: number }): ReactElement {
  const patternId = useId();
  return (
    <View aria-hidden style={styles.patternClip}>
      <View style={[StyleSheet.absoluteFill, { top: -(offsetY % PATTERN_TILE_SIZE) }]}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              patternUnits="userSpaceOnUse"
              width={PATTERN_TILE_SIZE}
              height={PATTERN_TILE_SIZE}
            >
              <Polygon points={TILE_POINTS} fill="none" stroke={HEADER_COLORS.pattern} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: "center", justifyContent: "center" },
  rotatedSquare: { position: "absolute", transform: [{ rotate: "45deg" }] },
  patternClip: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
