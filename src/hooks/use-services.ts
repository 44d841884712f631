import { createContext } from "react";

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

export function useViewPorts() {
  return useRequiredContext(ViewPortsContext, "ViewPortsContext");
}
