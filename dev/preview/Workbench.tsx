import {useRef} from 'react';
import {TEST_ACCOUNTS} from '../testAccounts';
import {StoreControls} from './StoreControls';

/** The app at phone size, with the development controls beside it. */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <div className="workbench">
      <iframe ref={frameRef} title="Goodstead" src="/" allow="autoplay" />
      <aside>
        <h1>Goodstead preview</h1>
        <h2>Sign in as</h2>
        {TEST_ACCOUNTS.map(({displayName, description, email}) => (
          <button
            key={email}
            onClick={() =>
              frameRef.current?.contentWindow?.previewControls?.signIn(email)
            }>
            {displayName}
            <small>{description}</small>
          </button>
        ))}
        <StoreControls
          getPurchases={() =>
            frameRef.current?.contentWindow?.previewControls?.purchases
          }
        />
      </aside>
    </div>
  );
}
