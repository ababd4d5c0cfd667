import type { ModuleRoute } from '../../navigation/types';

export type ToolboxParams = {
  Toolbox: undefined;
  FaultCodeDetail: { code: string };
  ManualList: { model?: string } | undefined;
};

export const toolboxRoutes: ModuleRoute[] = [];
