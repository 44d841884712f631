import { t } from "@lingui/core/macro";

import type { TagKind } from "@/lib/tags/tag";

export function getTagMessages(kind: TagKind) {
  switch (kind) {
    case "label":
      return {
        title: t`Labels`,
        create: t`New label`,
        edit: t`Edit label`,
        delete: t`Delete label`,
        deleteEffect: t`The label is removed from its tasks. The tasks stay.`,
        empty: t`No labels yet, tap + to add one.`,
      };
    case "member":
      return {
        title: t`Members`,
        create: t`New member`,
        edit: t`Edit member`,
        delete: t`Delete member`,
        deleteEffect: t`Their tasks and checklist items stay, with no assignee.`,
        empty: t`No members yet. Tap + to add the people you share chores with.`,
      };
    case "category":
      return {
        title: t`Categories`,
        create: t`New category`,
        edit: t`Edit category`,
        delete: t`Delete category`,
        deleteEffect: t`Its notes stay, with no category.`,
        empty: t`No categories yet, tap + to add one.`,
      };
  }
}
