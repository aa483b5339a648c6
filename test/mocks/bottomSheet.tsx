import { useImperativeHandle, useState } from 'react';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

/** The library's own mock renders a modal's content even while it is closed. */
function BottomSheetModal({ ref, children, footerComponent: Footer, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    },
  }));

  return isPresented ? (
    <>
      {children}
      {Footer && <Footer />}
    </>
  ) : null;
}

module.exports = { ...libraryMock, __esModule: true, BottomSheetModal };
