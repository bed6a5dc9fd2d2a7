import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

const CODE_POLL_INTERVAL_MS = 2000;
const VISIBLE_CODE_COUNT = 3;

const CONDITIONS = [
  {
    name: 'isConnected',
    label: 'Connection',
    options: { Online: true, Offline: false },
  },
  {
    name: 'locationStatus',
    label: 'Location',
    options: {
      Granted: 'granted',
      Denied: 'denied',
      Blocked: 'blocked',
      Unavailable: 'unavailable',
      Timeout: 'timeout',
    },
  },
  {
    name: 'apiFault',
    label: 'Server',
    options: {
      Normal: null,
      'Delay 16 s': 'delay',
      'Status 500': 'serverError',
      'Status 401': 'unauthorized',
    },
  },
];

const ConditionSelect = ({ controls, name, label, options }) => {
  const value = useStore(controls, state => state[name]);
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find(optionLabel => options[optionLabel] === value)}
        onChange={event =>
          controls.setState({ [name]: options[event.target.value] })
        }
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
};

const SignInCodes = () => {
  const [codes, setCodes] = useState([]);

  useEffect(() => {
    const loadCodes = async () => {
      const response = await fetch('/inbox/codes');
      setCodes(response.ok ? await response.json() : []);
    };
    loadCodes();
    const timer = setInterval(loadCodes, CODE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (codes.length === 0) {
    return <p>Sign-in codes appear here.</p>;
  }
  return codes.slice(0, VISIBLE_CODE_COUNT).map(({ email, code }) => (
    <p key={`${email} ${code}`}>
      {email} <code>{code}</code>
    </p>
  ));
};

export const ControlPanel = ({ controls }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>Device</summary>
      {CONDITIONS.map(condition => (
        <ConditionSelect
          key={condition.name}
          controls={controls}
          {...condition}
        />
      ))}
      {isOpen && <SignInCodes />}
    </details>
  );
};
