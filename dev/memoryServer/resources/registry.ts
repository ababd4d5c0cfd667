import type { Handlers } from '../types';
import { type AccountRecords, accountResource } from './accountResource';
import { type AlertRecords, alertResource } from './alertResource';
import { type CustomerRecords, customerResource } from './customerResource';
import { type DefectRecords, defectResource } from './defectResource';
import { type DeviceRecords, deviceResource } from './deviceResource';
import { type FilingRecords, filingResource } from './filingResource';
import { homeHandlers } from './homeHandlers';
import { type MediaRecords, mediaResource } from './mediaResource';
import { type NearbyRecords, nearbyResource } from './nearbyResource';
import { type NotificationRecords, notificationResource } from './notificationResource';
import { type OrderRecords, orderResource } from './orderResource';
import { type QualityRecords, qualityResource } from './qualityResource';
import { type ReportRecords, reportResource } from './reportResource';
import { type StockRecords, stockResource } from './stockResource';
import { type TelemetryRecords, telemetryResource } from './telemetryResource';
import { type ToolboxRecords, toolboxResource } from './toolboxResource';

export interface MemoryRecords
  extends
    AccountRecords,
    AlertRecords,
    CustomerRecords,
    DefectRecords,
    DeviceRecords,
    FilingRecords,
    MediaRecords,
    NearbyRecords,
    NotificationRecords,
    OrderRecords,
    QualityRecords,
    ReportRecords,
    StockRecords,
    TelemetryRecords,
    ToolboxRecords {}

export function createRecords(): MemoryRecords {
  return {
    ...accountResource.createRecords(),
    ...alertResource.createRecords(),
    ...customerResource.createRecords(),
    ...defectResource.createRecords(),
    ...deviceResource.createRecords(),
    ...filingResource.createRecords(),
    ...mediaResource.createRecords(),
    ...nearbyResource.createRecords(),
    ...notificationResource.createRecords(),
    ...orderResource.createRecords(),
    ...qualityResource.createRecords(),
    ...reportResource.createRecords(),
    ...stockResource.createRecords(),
    ...telemetryResource.createRecords(),
    ...toolboxResource.createRecords(),
  };
}

export const handlers: Handlers = {
  ...accountResource.handlers,
  ...alertResource.handlers,
  ...customerResource.handlers,
  ...defectResource.handlers,
  ...deviceResource.handlers,
  ...filingResource.handlers,
  ...homeHandlers,
  ...mediaResource.handlers,
  ...nearbyResource.handlers,
  ...notificationResource.handlers,
  ...orderResource.handlers,
  ...qualityResource.handlers,
  ...reportResource.handlers,
  ...stockResource.handlers,
  ...telemetryResource.handlers,
  ...toolboxResource.handlers,
};
