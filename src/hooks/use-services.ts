import { createContext, useState } from "react";

import type { ViewPorts } from "@/ports/views";
import type { Services } from "@/services";

import { useRequiredContext } from "./use-required-context";

export const ServicesContext = createContext<Services | null>(null);
export const ViewPortsContext = createContext<ViewPorts | null>(null);

export function useServices() {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

export function usePorts() {
  return useServices().ports;
}

/** An id for a new record, the same for the component's lifetime. */
export function useNewId(): string {
  const [id] = useState(usePorts().createId);
  return id;
}

export function useViewPorts() {
  return useRequiredContext(ViewPortsContext, "ViewPortsContext");
}
