import { nativeObject } from './nativeModules.mts';

function textsOf({ props, children }) {
  return [props?.text ?? [], children.flatMap(textsOf)].flat();
}

function clone(node, props, children) {
  return { props: { ...node.props, ...props }, children };
}

/** The part of Fabric that React calls to build its tree of views. */
export default function createNativeViews() {
  let shown = [];
  const manager = nativeObject({
    createNode: (_tag, _type, _root, props) => ({ props, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    cloneNodeWithNewChildren: node => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, set) => (shown = set),
    unstable_getCurrentEventPriority: undefined,
  });
  return { manager, texts: () => shown.flatMap(textsOf) };
}
