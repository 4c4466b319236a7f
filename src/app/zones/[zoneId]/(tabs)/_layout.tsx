export { ZoneTabsLayout as default } from '../../../../screens/zoneHome/ZoneTabsLayout';
