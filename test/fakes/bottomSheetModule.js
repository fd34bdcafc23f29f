const bottomSheetMock = require('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = require('@gorhom/portal');
const { createElement } = require('react');

/** The library's mock renders in place. This renders in the provider, as the real modal does. */
class BottomSheetModal extends bottomSheetMock.BottomSheetModal {
  render() {
    return createElement(Portal, null, super.render());
  }
}

module.exports = { ...bottomSheetMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
