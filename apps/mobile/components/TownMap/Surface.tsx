export { SystemMap as Surface } from './phone/SystemMap';
