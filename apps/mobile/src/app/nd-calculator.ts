export { NdCalculatorScreen as default } from '../features/nd-calculator/nd-calculator-screen';
