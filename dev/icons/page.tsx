import { createRoot } from 'react-dom/client';
import { PennyMark } from '../../src/components/PennyMark';
import { lightTheme } from '../../src/theme/themes';
import { pictures, type Picture } from './pictures';

const frame = ({ side, corners }: Picture) => ({
  display: 'grid',
  placeItems: 'center',
  width: side,
  height: side,
  borderRadius: corners,
  background: corners && lightTheme.colors.primary,
});

createRoot(document.body).render(
  Object.entries(pictures).map(([file, picture]) => (
    <div key={file} title={file} style={frame(picture)}>
      <PennyMark size={picture.side * picture.mark} />
    </div>
  )),
);
