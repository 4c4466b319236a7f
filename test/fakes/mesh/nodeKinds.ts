import type { Position } from '../air/floor';
import { createGenericProduct, type GenericKind, type GenericOptions } from './genericProducts';
import type { NodeSpecification, Product } from './product';
import { SHIPPING_PRODUCTS, type ShippingKind } from './shippingProducts';

export type NodeKind = GenericKind | ShippingKind;

/** Replaces values of the kind's product. With `elements`, a node can have any composition. */
export interface NodeOptions extends Partial<NodeSpecification>, GenericOptions {
  rssi?: number;
  hopCount?: number;
  position?: Position;
  batteryPct?: number;
}

function isShippingKind(kind: NodeKind): kind is ShippingKind {
  return kind in SHIPPING_PRODUCTS;
}

export function createProduct(kind: NodeKind, options: NodeOptions): Product {
  const product = isShippingKind(kind)
    ? SHIPPING_PRODUCTS[kind]
    : createGenericProduct(kind, options);
  return { ...product, ...options };
}
