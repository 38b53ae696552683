export { listProducts } from './catalogue';
export { lockProducts, moveStock, type StockedProduct, unitsLeft } from './stock';
