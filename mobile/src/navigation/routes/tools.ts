export type ToolRoutes = { Tools: undefined };
