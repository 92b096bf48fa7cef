import { createElement, useImperativeHandle } from 'react'

const COMPONENT_NAMES = [
  'MapView',
  'Camera',
  'Images',
  'ShapeSource',
  'VectorSource',
  'SymbolLayer',
  'CircleLayer',
  'LineLayer',
  'FillLayer'
]

/**
 * Returns a `map` service for the React Native test renderer. Each component renders a host element whose testID is its
 * `id` prop or else its name, so that a test can read its props and fire its events. `refMethods` records calls on refs.
 */
export function createTestMap() {
  const refMethods = { setCamera: jest.fn() }

  function createComponent(name) {
    return function TestMapComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => refMethods, [])
      return createElement(name, { testID: props.id ?? name, ...props })
    }
  }

  return {
    refMethods,
    initialize: () => Promise.resolve(),
    components: Object.fromEntries(COMPONENT_NAMES.map(name => [name, createComponent(name)]))
  }
}
