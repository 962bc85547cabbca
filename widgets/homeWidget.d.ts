import type { HomeWidget } from '@/services/HomeWidget';

export declare const homeWidget: HomeWidget;
