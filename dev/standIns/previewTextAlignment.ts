/**
 * On a phone, a Text with `textAlign: "left"` aligns to the start of its direction, whereas CSS
 * keeps it on the left. This gives the rules from `StyleSheet.create` the phone's meaning, so it
 * must run after the app's modules have loaded.
 */
export function alignLeftTextToStart(): void {
  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  for (const rule of rules) {
    if (rule instanceof CSSStyleRule && rule.style.textAlign === "left") {
      rule.style.textAlign = "start";
    }
  }
}
