import { type PropsWithChildren, useState } from "react";

/** Renders `children` only while open. */
export function Disclosure({ summary, children }: PropsWithChildren<{ summary: string }>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>{summary}</summary>
      {isOpen && children}
    </details>
  );
}
