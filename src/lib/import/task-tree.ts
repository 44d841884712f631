import type { ImportedTask } from "./imported-item";

/** `sourceId` and `parentId` are the file's own ids, or "" if it gives none. */
export type TaskNode = { task: ImportedTask; sourceId: string; parentId: string };

/** Fills each task's `children` and returns the top-level tasks. */
export function linkTasks(nodes: TaskNode[]): ImportedTask[] {
  const childrenByParentId = new Map(nodes.map((node) => [node.sourceId, [] as TaskNode[]]));
  childrenByParentId.delete("");
  for (const node of nodes) childrenByParentId.get(node.parentId)?.push(node);

  const roots: ImportedTask[] = [];
  const linkedNodes = new Set<TaskNode>();
  const parentlessNodes = nodes.filter((node) => !childrenByParentId.has(node.parentId));
  // A node that is still unlinked in the second pass has a cycle among its ancestors.
  for (const root of [...parentlessNodes, ...nodes]) {
    if (linkedNodes.has(root)) continue;
    roots.push(root.task);
    linkedNodes.add(root);
    const stack = [root];
    for (let parent = stack.pop(); parent; parent = stack.pop()) {
      for (const child of childrenByParentId.get(parent.sourceId)?.splice(0) ?? []) {
        if (linkedNodes.has(child)) continue;
        linkedNodes.add(child);
        parent.task.children.push(child.task);
        stack.push(child);
      }
    }
  }
  return roots;
}

export type Descendant = { task: ImportedTask; parent: ImportedTask };

/** In outline order. It uses no recursion, because a file can nest deeper than the call stack. */
export function listDescendants(root: ImportedTask): Descendant[] {
  const descendants: Descendant[] = [];
  const stack = [{ task: root, parent: root }];
  for (let next = stack.pop(); next; next = stack.pop()) {
    const parent = next.task;
    if (parent !== root) descendants.push(next);
    for (const task of parent.children.toReversed()) stack.push({ task, parent });
  }
  return descendants;
}
