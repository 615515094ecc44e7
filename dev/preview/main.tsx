import {createRoot} from 'react-dom/client';
import {PreviewApp} from './PreviewApp';
import {Workbench} from './Workbench';

const MIN_WORKBENCH_WIDTH = 900;

createRoot(document.getElementById('root')!).render(
  window.innerWidth >= MIN_WORKBENCH_WIDTH ? <Workbench /> : <PreviewApp />,
);
