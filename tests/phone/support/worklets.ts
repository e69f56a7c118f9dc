// Reads what each worklet of a file captures, from the code that the worklets plugin writes for it.
// A worklet gets copies on another thread, where an ordinary function cannot be called.
import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { babel, forPhones } from './babel';

const WORKLET_LIBRARIES = /^react-native-(reanimated|worklets)$/;
/** Those of shared values and of plain data. */
const SAFE_METHODS = /^(get|set|modify|map|some|every|filter|find|reduce|includes|slice|at)$/;

export interface Worklet {
  captures: string[];
  faults: string[];
}

const sourceOf = (path: string) =>
  ['.ts', '.tsx'].map((extension) => path + extension).find(existsSync);

/** The plugin turns a worklet into a call of a factory that is named after it. */
const isMadeWorklet = (node) => /Factory$/.test(node?.callee?.id?.name ?? '');

function isWorklet(binding, file: string): boolean {
  if (binding?.kind !== 'module') return isMadeWorklet(binding?.path.node.init);
  const from = binding.path.parent.source.value;
  const source = sourceOf(resolve(dirname(file), from));
  if (!from.startsWith('.') || !source) return WORKLET_LIBRARIES.test(from);
  let found = false;
  babel.traverse(forPhones(readFileSync(source, 'utf8'), source).ast, {
    Program: ({ scope }) =>
      void (found = isWorklet(scope.getBinding(binding.path.node.imported?.name), source)),
  });
  return found;
}

function faultOf(use, binding, file: string): string | undefined {
  const { parent, parentPath, key } = use;
  const from = binding?.kind === 'module' && binding.path.parent.source.value;
  if (key === 'callee')
    return isWorklet(binding, file) ? undefined : 'is called, but is no worklet';
  if (from && /^[^.]/.test(from) && !/^@mistake-journal/.test(from)) {
    return WORKLET_LIBRARIES.test(from) ? undefined : `would copy all of it from ${from}`;
  }
  if (key !== 'object' || parent.computed) return undefined;
  if (parent.property.name === 'current') return 'is a ref, of which it gets a stale copy';
  const isUnsafeCall = parentPath.key === 'callee' && !SAFE_METHODS.test(parent.property.name);
  return isUnsafeCall ? `has its method ${parent.property.name} called` : undefined;
}

/** A gesture with `runOnJS(true)` has its callbacks made into worklets too, but calls the originals. */
function staysOnJs(made): boolean {
  if (made.parentPath.isVariableDeclarator()) {
    const uses = made.scope.getBinding(made.parent.id.name).referencePaths;
    return uses.length > 0 && uses.every(staysOnJs);
  }
  let link = made.parentPath;
  while (link.parentPath?.isMemberExpression() || link.key === 'callee') link = link.parentPath;
  for (let call = link.node; call?.callee?.object; call = call.callee.object) {
    if (call.callee.property.name === 'runOnJS') return true;
  }
  return false;
}

export function workletsOf(code: string, file: string): Worklet[] {
  const worklets: Worklet[] = [];
  babel.traverse(forPhones(code, file).ast, {
    CallExpression(made) {
      if (!isMadeWorklet(made.node) || staysOnJs(made)) return;
      const given = made.node.arguments[0].properties.map(({ key }) => key.name);
      const captures = given.filter((name) => !name.startsWith('_worklet_'));
      const faults = captures.flatMap((name) =>
        made
          .get('callee')
          .scope.getBinding(name)
          .referencePaths.flatMap((use) => faultOf(use, made.scope.getBinding(name), file) ?? [])
          .map((fault) => `${name} ${fault}`),
      );
      worklets.push({ captures, faults: [...new Set(faults)] });
    },
  });
  return worklets;
}
