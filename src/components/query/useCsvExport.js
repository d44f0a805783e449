import { useDispatch } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import useAction from '../overlays/useAction';

// Excel needs the byte order mark, and decoding the response removes it on some platforms.
const addByteOrderMark = text => text.replace(/^\uFEFF?/, '\uFEFF');

/** Returns `[exportCsv(args), isExporting]`, which sends a `.csv` endpoint to the share sheet. */
const useCsvExport = (endpoint, fileName) => {
  const dispatch = useDispatch();
  const { sharing } = useServices();

  return useAction(async args => {
    const text = await dispatch(
      endpoint.initiate(args, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    await sharing.shareTextFile({ fileName, type: 'text/csv', text: addByteOrderMark(text) });
  });
};

export default useCsvExport;
