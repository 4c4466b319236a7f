export { EnergyCodeScreen as default } from '../../../screens/energyCode/EnergyCodeScreen';
