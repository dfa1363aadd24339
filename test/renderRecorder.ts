/**
 * Records renders through the commit hook of React DevTools. The renderer looks the hook up once,
 * when it loads, so a test must import this module before React Native Testing Library.
 */

type Fiber = {
  type: { displayName?: string; name?: string } | string | null;
  flags: number;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
};

/** The flag that React sets on a fiber whose component has rendered. */
const PERFORMED_WORK_FLAG = 1;

let renderedNames: string[] | null = null;

function collectRenders(fiber: Fiber, names: string[]) {
  if (typeof fiber.type === "function" && fiber.flags & PERFORMED_WORK_FLAG) {
    const { displayName, name } = fiber.type;
    names.push(displayName ?? name);
  }
  // A subtree that React skipped keeps its fibers, and with them the flags of an earlier commit.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collectRenders(child, names);
}

Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
      renderedNames && collectRenders(root.current, renderedNames),
  },
});

/** Returns the name of each component that renders during `action`, once per render. */
export async function recordRenders(action: () => Promise<void>) {
  const names: string[] = [];
  renderedNames = names;
  await action();
  renderedNames = null;
  return names;
}
