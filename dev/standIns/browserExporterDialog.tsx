import './browserExporter.css';

import { createRoot } from 'react-dom/client';

import { formatNumber } from '../../src/format/numbers';

interface ShownMessage {
  title: string;
  subject: string;
  body: string;
  attachments: { path: string; file: File }[];
}

function MessageDialog({
  title,
  subject,
  body,
  attachments,
  onClose,
}: ShownMessage & { onClose(isDone: boolean): void }) {
  return (
    <dialog
      className="handover"
      aria-label={title}
      ref={(dialog) => dialog?.showModal()}
      onClose={({ currentTarget }) => onClose(currentTarget.returnValue === 'done')}
    >
      <form method="dialog">
        <button>Cancel</button>
        <h2>{title}</h2>
        <button value="done">Done</button>
      </form>
      <div className="contents">
        <p className="aside">On a phone, its own {title.toLowerCase()} opens here. The preview sends nothing.</p>
        <h3>{subject}</h3>
        {attachments.map(({ path, file }) => (
          <a key={path} href={path} download={file.name}>
            {file.type === 'image/png' && <img src={path} alt="The results card" />}
            <span>{file.name}</span>
            <small>Download · {formatNumber(Math.ceil(file.size / 1000))} kB</small>
          </a>
        ))}
        <p className="body">{body}</p>
      </div>
    </dialog>
  );
}

/** Shows a message over the app, as the phone's composer or share sheet would. Resolves to false if it is cancelled. */
export function showMessage(message: ShownMessage): Promise<boolean> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<boolean>((resolve) => root.render(<MessageDialog {...message} onClose={resolve} />)).finally(
    () => {
      root.unmount();
      host.remove();
    },
  );
}
