import { clsx } from "clsx";
import type { PropsWithChildren } from "react";

type SystemDialogProps = PropsWithChildren<{ title: string; isOpaque?: boolean }>;

export function SystemDialog({ title, isOpaque, children }: SystemDialogProps) {
  return (
    <div className={clsx("system cover", { opaque: isOpaque })}>
      <div aria-label={title} className="system-card" role="dialog">
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}
